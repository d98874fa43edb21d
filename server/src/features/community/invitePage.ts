const STYLES = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; text-align: center;
    background: #0f172a; color: #cbd5e1; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 340px; padding: 24px; }
  h1 { margin: 20px 0 8px; color: #f8fafc; font-size: 26px; line-height: 1.2; overflow-wrap: anywhere; }
  a { display: block; margin: 28px 0; padding: 14px; border-radius: 12px; background: #38bdf8;
    color: #0f172a; font-weight: 700; text-decoration: none; }
  small { color: #94a3b8; font-size: 14px; }`;

const BRAND_MARK = `
  <svg width="88" height="88" viewBox="0 0 1024 1024" aria-hidden="true">
    <rect width="1024" height="1024" rx="230" fill="#38bdf8"/>
    <g transform="translate(-18)" fill="none" stroke="#0f172a" stroke-linecap="round" stroke-linejoin="round">
      <path d="M312 262v500" stroke-width="112"/>
      <path d="M452 500l262 262" stroke-width="104"/>
      <path d="M322 610l162-190 78 40 160-178" stroke-width="76"/>
      <path d="M640 246h120v120z" fill="#0f172a" stroke-width="48"/>
    </g>
  </svg>`;

/**
 * Messaging apps turn only http and https addresses into links, so an invite points at this page,
 * whose button opens the app. `handle` must match `handleSchema`, which leaves nothing to escape.
 */
export function renderInvitePage(handle: string): string {
  const title = `Follow @${handle} on Keelson`;
  const description = 'See how they invest, in weights and gains. Amounts always stay private.';
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#0f172a">
    <meta property="og:title" content="${title}">
    <meta property="og:description" content="${description}">
    <title>${title}</title>
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      ${BRAND_MARK}
      <h1>${title}</h1>
      <p>${description}</p>
      <a href="keelson://users/${handle}">Open in Keelson</a>
      <small>New here? Install Keelson on your phone, then open this link again or search for
        @${handle} under Community.</small>
    </main>
  </body>
</html>`;
}
