import { colors } from '@battigia/theme';

export const svgUrl = (svg) => `data:image/svg+xml,${encodeURIComponent(svg)}`;

/** One of the theme's drawings, as decoration. */
export function Drawing({ svg, ...props }) {
  return <img alt="" src={svgUrl(svg)} draggable={false} {...props} />;
}

/** `path` comes from @mdi/js, and `color` names a token. */
export function Icon({ path, size = 20, color }) {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={{ flex: 'none' }}>
      <path d={path} fill={colors[color] ?? 'currentColor'} />
    </svg>
  );
}
