// Only what react-native-svg, browsers and librsvg all draw: no filters, CSS or text.
// No ids either: a browser finds the first of a name, and paints nothing if its screen is hidden.

function element(name, attributes, children = []) {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  const content = [children].flat(Infinity).join('');
  return `<${name}${pairs.join('')}${content ? `>${content}</${name}>` : '/>'}`;
}

export function drawing(width, height, shapes) {
  const root = { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` };
  const computedNumber = /\d+\.\d{3,}(e-\d+)?/g;
  return element('svg', root, shapes).replace(computedNumber, (n) => Math.round(n * 100) / 100);
}

export function path(d, fill, more) {
  return element('path', { d, fill, ...more });
}

export function polygon(points, fill, more) {
  return path(`M${points.join('L')}Z`, fill, more);
}

export function circle(cx, cy, r, fill, more) {
  return element('circle', { cx, cy, r, fill, ...more });
}

export function ellipse(cx, cy, rx, ry, fill, more) {
  return element('ellipse', { cx, cy, rx, ry, fill, ...more });
}

export function rect(x, y, width, height, fill, more) {
  return element('rect', { x, y, width, height, fill, ...more });
}

export function outlined(stroke, width) {
  return { stroke, 'stroke-width': width, 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
}

export function line(d, colour, width, more) {
  return path(d, 'none', { ...outlined(colour, width), ...more });
}

/** Parts are drawn around their own origin, and then placed. */
export function place({ x = 0, y = 0, scale = 1, turn = 0, mirror = false }, shapes) {
  const size = `${mirror ? -scale : scale} ${scale}`;
  return element('g', { transform: `translate(${x} ${y}) rotate(${turn}) scale(${size})` }, shapes);
}

/** A rectangle that fades through `colours` from top to bottom, in bands too fine to see. */
export function wash(width, height, colours) {
  const bands = 56;
  return times(bands, (band) => {
    const top = (band / bands) * height;
    return rect(0, top, width, height - top, blend(colours, band / bands));
  });
}

/** The colour that lies `share` (under 1) of the way along a list of hex colours. */
export function blend(colours, share) {
  const position = share * (colours.length - 1);
  const index = Math.floor(position);
  return mix(colours[index], colours[index + 1], position - index);
}

/** The colour that lies `share` of the way from one hex colour to another. */
export function mix(from, to, share) {
  const channels = [1, 3, 5].map((at) => {
    const [start, end] = [from, to].map((colour) => parseInt(colour.slice(at, at + 2), 16));
    return Math.round(start + (end - start) * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}
