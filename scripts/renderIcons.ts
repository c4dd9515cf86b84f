// Renders the app icon and the adaptive icon, which is also the splash image, from assets/mark.svg.
import tokens from '@platemark/core/tokens.json';
import sharp from 'sharp';

const ICON_SIZE = 1024;
/** Android shows only the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = 171;

function renderMark(size: number): sharp.Sharp {
  return sharp('assets/mark.svg').resize(size, size);
}

async function renderIcons(): Promise<void> {
  await renderMark(ICON_SIZE)
    .flatten({ background: tokens.colors.light.primary })
    .toFile('assets/icon.png');
  await renderMark(ICON_SIZE - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      background: 'transparent',
    })
    .toFile('assets/adaptive-icon.png');
}

void renderIcons();
