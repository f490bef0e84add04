import { fileURLToPath } from 'node:url';
import { appIconSvg, logoSvg, silhouetteSvg } from '@battigia/theme';
import sharp from 'sharp';

const APPS = new URL('../apps/', import.meta.url);

function render(svg, size, margin = 0) {
  return sharp(Buffer.from(svg))
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    });
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  'mobile/assets/icon.png': render(appIconSvg(), 1024).removeAlpha(),
  // Android's masks may cut all but the middle 61%.
  'mobile/assets/adaptive-icon.png': render(logoSvg(), 1024, 262),
  // Android shows a splash mark through a circle two thirds of its width.
  'mobile/assets/splash-icon.png': render(logoSvg(), 1024, 192),
  'mobile/assets/favicon.png': render(logoSvg(), 96),
  'mobile/assets/notification-icon.png': render(silhouetteSvg(), 96, 4),
  'mobile/web/icon-192.png': render(appIconSvg(), 192).removeAlpha(),
  'mobile/web/icon-512.png': render(appIconSvg(), 512).removeAlpha(),
  // Mail programs draw no SVG.
  'backend/src/mail/logo.png': render(logoSvg(), 64),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(name, APPS)));
}
