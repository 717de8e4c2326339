import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import tokens from '@vialo/design-tokens/tokens.json' with { type: 'json' };
import type { FastifyInstance } from 'fastify';

const ASSET_DIRECTORIES = ['admin', 'fonts'].map((name) =>
  fileURLToPath(new URL(`../../assets/${name}`, import.meta.url)),
);

export async function registerAssetRoutes(app: FastifyInstance): Promise<void> {
  const styleSheet = renderTokenStyleSheet();
  await app.register(fastifyStatic, { root: ASSET_DIRECTORIES, prefix: '/admin/assets/' });
  app.get('/admin/assets/tokens.css', (_request, reply) => reply.type('text/css').send(styleSheet));
}

function renderTokenStyleSheet(): string {
  const { colors, radii, type } = tokens;
  const declarations = [
    renderVariables('color', colors.light, String),
    renderVariables('radius', radii, (radius) => `${radius}px`),
    renderVariables(
      'font',
      type,
      ({ size, lineHeight }) => `${size / 16}rem/${lineHeight / 16}rem Inter, sans-serif`,
    ),
  ];
  return `:root { ${declarations.join(' ')} }
@media (prefers-color-scheme: dark) { :root { ${renderVariables('color', colors.dark, String)} } }`;
}

function renderVariables<Value>(
  prefix: string,
  values: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}-${name}: ${formatValue(value)};`)
    .join(' ');
}
