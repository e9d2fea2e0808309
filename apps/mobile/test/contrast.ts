export const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG 2 relative luminance of a color. A translucent one is composited over white paper first. */
function getLuminance(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map(channel => channel * alpha + (1 - alpha))
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

export function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
