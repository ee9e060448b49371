/** Real trackers of 20 companies. Tests and the preview only parse these URLs, and never request them. */
const TRACKER_SCRIPT_URLS = [
  'https://www.googletagmanager.com/gtag/js?id=G-0000',
  'https://connect.facebook.net/en_US/fbevents.js',
  'https://c.amazon-adsystem.com/aax2/apstag.js',
  'https://static.criteo.net/js/ld/publishertag.js',
  'https://cdn.taboola.com/libtrc/news/loader.js',
  'https://widgets.outbrain.com/outbrain.js',
  'https://sb.scorecardresearch.com/beacon.js',
  'https://static.chartbeat.com/js/chartbeat.js',
  'https://static.hotjar.com/c/hotjar-0000.js',
  'https://secure.quantserve.com/quant.js',
  'https://ads.pubmatic.com/AdServer/js/pwt.js',
  'https://micro.rubiconproject.com/prebid/dynamic/0000.js',
  'https://acdn.adnxs.com/ast/ast.js',
  'https://js.adsrvr.org/up_loader.1.1.0.js',
  'https://cdn.segment.com/analytics.js/v1/0000/analytics.min.js',
  'https://cdn.mxpnl.com/libs/mixpanel-2-latest.min.js',
  'https://assets.adobedtm.com/launch-0000.min.js',
  'https://analytics.tiktok.com/i18n/pixel/events.js',
  'https://static.ads-twitter.com/uwt.js',
  'https://cdn.parsely.com/keys/news/p.js',
];

export const NEWS_PAGE = `<!doctype html>
<title>Harbor bridge reopens after repairs - The Daily Example</title>
<meta property="og:site_name" content="The Daily Example">
${TRACKER_SCRIPT_URLS.map((url) => `<script async src="${url}"></script>`).join('\n')}
<h1>Harbor bridge reopens after repairs</h1>
<p>Traffic is moving again after eight months of work.</p>
<form action="/newsletter"><input type="email" name="email" placeholder="Your email"></form>`;

export const BRAND_SIGN_IN_PAGE = `<!doctype html>
<title>Log in to your PayPal account</title>
<img class="logo" src="logo.svg" alt="PayPal">
<form method="post" action="https://collect.example/save.php">
  <input type="email" name="login_email" placeholder="Email or mobile number">
  <input type="password" name="login_password" placeholder="Password">
  <button>Log In</button>
</form>`;

/** The tracker's URL is assembled at run time, so only the sandbox can see it. */
export const INJECTED_TRACKER_PAGE = `<!doctype html>
<title>Weekend recipes</title>
<h1>Weekend recipes</h1>
<script>
  const tag = document.createElement('script');
  tag.src = ['https:', '', 'www.google-analytics.com', 'analytics.js'].join('/');
  document.head.append(tag);
</script>`;
