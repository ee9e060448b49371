/** Every file under app/, as Metro collects it. */
export const routeContext = require.context('../../app', true, /\.tsx?$/);
