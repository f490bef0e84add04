/** The browser follows the link itself. Without an `onPress` it would count as disabled. */
export const outsideLink = (href) => ({
  role: 'link',
  href,
  hrefAttrs: { target: '_blank', rel: 'noreferrer' },
  onPress() {},
});
