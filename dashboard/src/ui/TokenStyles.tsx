import tokens from '@platemark/core/tokens.json';
import type { ReactNode } from 'react';

function declareVariables<Value>(
  prefix: string,
  values: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(values)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}-${kebabCaseName}: ${formatValue(value)};`;
    })
    .join('');
}

/** Sizes are in rem, so that text follows the browser's font size setting. */
function formatFont({ fontWeight, fontSize, lineHeight }: typeof tokens.typography.body): string {
  const family = `'${tokens.fontFamily} Variable', system-ui, sans-serif`;
  return `${fontWeight} ${fontSize / 16}rem/${lineHeight / 16}rem ${family}`;
}

const STYLE_SHEET = `
  :root {
    ${declareVariables('color', tokens.colors.light)}
    ${declareVariables('font', tokens.typography, formatFont)}
    ${declareVariables('space', tokens.spacing, (pixels) => `${pixels}px`)}
    ${declareVariables('radius', tokens.radii, (pixels) => `${pixels}px`)}
    ${declareVariables('duration', tokens.durationsMs, (milliseconds) => `${milliseconds}ms`)}
  }
  @media (prefers-color-scheme: dark) {
    :root { ${declareVariables('color', tokens.colors.dark)} }
  }`;

/** Declares the design tokens as CSS variables, such as `--color-text-primary` and `--space-lg`. */
export function TokenStyles(): ReactNode {
  return <style>{STYLE_SHEET}</style>;
}
