import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { build } from 'esbuild';

/** Returns one HTML document with the script, styles and fonts inlined. */
export async function bundlePage(): Promise<string> {
  const [script, styles] = await Promise.all([bundleFile('main.ts'), bundleFile('page.css')]);
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data: blob:',
    'worker-src blob:',
  ].join('; ');

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<style>${styles}</style>
</head>
<body><div id="map" aria-busy="true"></div><script>${script}</script></body>
</html>
`;
}

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: 'es2022',
    loader: { '.woff2': 'dataurl' },
  });
  return outputFiles.map((file) => file.text).join('');
}
