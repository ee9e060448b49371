/** The panel is a plain web page. It shares no component with the app, so it cannot be mistaken for it. */
export const PANEL_CSS = `
  .page { flex: 1; display: flex; gap: 40px; justify-content: center; padding: 20px; box-sizing: border-box;
    height: 100vh; background: #dfe3ee; color: #0f172a; font: 14px/1.45 system-ui, sans-serif; }
  .phone { flex: none; align-self: center; width: 390px; height: min(844px, calc(100% - 20px));
    border: 10px solid #0b1120; border-radius: 40px; background: #3e51fb; }
  .panel { width: 400px; overflow-y: auto; }
  .panel h1 { margin: 8px 0 0; font-size: 20px; }
  .panel h2 { margin: 0; font-size: 14px; }
  .panel p { margin: 0; color: #475569; }
  .panel section { display: grid; gap: 8px; margin-top: 12px; padding: 14px; border-radius: 12px; background: #fff; }
  .panel .controls { display: flex; flex-wrap: wrap; gap: 6px 10px; align-items: center; }
  .panel button, .panel select, .panel textarea { font: inherit; color: inherit; padding: 6px 10px;
    border: 1px solid #cbd5e1; border-radius: 8px; background: #f8fafc; }
  .panel button { cursor: pointer; }
  .panel button:hover { background: #eceeff; }
  .panel .alert { display: flex; gap: 6px; }
  .panel .alert button:first-child { flex: 1; display: grid; text-align: left; background: #fef3c7; }
  .panel code { user-select: all; }
`;
