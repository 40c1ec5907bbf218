/** The plain page around the dev panel and the fake gateway's card form. */
export const htmlPage = (title: string, body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; --muted: light-dark(#585a70, #a9acc6); }
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.4 system-ui, sans-serif;
    background: light-dark(#f7f4ed, #0d0e1f); color: light-dark(#15162e, #f5f2ea); }
  main { max-width: 640px; margin: auto; padding: 16px; }
  h2 { font-size: 18px; margin: 0 0 8px; }
  a { color: light-dark(#2f38a8, #aab2ff); }
  p, small { color: var(--muted); }
  section { margin: 16px 0; padding: 16px; border-radius: 16px;
    background: light-dark(#fff, #181a33); border: 1px solid light-dark(#ddd7c8, #2e3154); }
  label { display: grid; gap: 4px; flex: 1; margin-bottom: 12px; font-weight: 600; }
  input, select, button { min-height: 48px; padding: 0 12px; font: inherit; border: 1px solid #7c7d90; border-radius: 12px; }
  input, select { width: 100%; font-weight: 400; }
  button { flex: 1; background: #ffc61a; color: #15162e; font-weight: 600; white-space: nowrap; cursor: pointer; }
  ul { margin: 0; padding: 0; list-style: none; }
  li { padding: 6px 0; }
  .row { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; }
  .row a { padding: 12px; }
  [role=alert] { color: light-dark(#b3261a, #ff9585); font-weight: 600; }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
