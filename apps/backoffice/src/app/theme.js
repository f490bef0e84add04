import { colors, cssVariables, fontStack, radii, shadows, space, typeScale } from '@battigia/theme';
import { colorsTuple, createTheme, defaultVariantColorsResolver, rem } from '@mantine/core';
import classes from './theme.module.css';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

const heading = ({ size, lineHeight, weight }) => ({
  fontSize: rem(size),
  lineHeight: String(lineHeight / size),
  fontWeight: String(weight),
});

const paint = (background, color, border = 'transparent') => ({
  background,
  color,
  hover: `color-mix(in srgb, ${background}, ${colors.deep} 7%)`,
  border: `1px solid ${border}`,
});

const inkOf = (tone) => colors[`${tone}Ink`] ?? colors[tone];

const VARIANTS = {
  main: () => paint(colors.sun, colors.deep),
  default: () => paint(colors.white, colors.ink, colors.line),
  outline: (tone) => paint(colors.white, inkOf(tone), colors.outline),
  light: (tone) => paint(colors[`${tone}Soft`], tone === 'season' ? colors.deep : inkOf(tone)),
  subtle: (tone) => paint('transparent', inkOf(tone)),
};

function variantColorResolver(input) {
  const own = input.color in colors && VARIANTS[input.variant];
  return own ? own(input.color) : defaultVariantColorsResolver(input);
}

const MEDIUM = { defaultProps: { size: 'md' } };
const OVERLAY = { color: colors.ink, backgroundOpacity: 0.6 };

/** Every colour token is a Mantine colour: `c="mute"`, `color="danger"`, `bg="seaSoft"`. */
export const theme = createTheme({
  colors: mapValues(colors, colorsTuple),
  primaryColor: 'sea',
  black: colors.ink,
  variantColorResolver,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: fontStack,
  fontSizes: mapValues({ xs: 'tag', sm: 'note', md: 'body', lg: 'heading', xl: 'large' }, (name) =>
    rem(typeScale[name].size),
  ),
  lineHeights: { md: '1.4' },
  headings: {
    sizes: mapValues({ h1: typeScale.title, h2: typeScale.heading, h3: typeScale.strong }, heading),
  },
  spacing: mapValues(space, rem),
  radius: { md: rem(radii.field), lg: rem(radii.card), xl: rem(radii.pill) },
  defaultRadius: 'md',
  shadows: { sm: shadows.card, md: shadows.raised },
  components: {
    ActionIcon: { defaultProps: { size: 'xl', variant: 'subtle' } },
    Button: { ...MEDIUM, classNames: { root: classes.button } },
    Checkbox: { defaultProps: { size: 'md', radius: 6 } },
    Chip: {
      defaultProps: { size: 'md', radius: 'md', variant: 'light' },
      classNames: { label: classes.chip },
    },
    Drawer: {
      defaultProps: { position: 'right', padding: 'xl', overlayProps: OVERLAY },
      classNames: { title: classes.dialogTitle },
    },
    Input: { classNames: { wrapper: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.label, description: classes.hint, error: classes.hint },
    },
    Menu: {
      defaultProps: { shadow: 'md', withInitialFocusPlaceholder: false },
      classNames: { item: classes.menuItem },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'xl',
        xOffset: space.md,
        yOffset: space.lg,
        overlayProps: OVERLAY,
      },
      classNames: { title: classes.dialogTitle },
    },
    MultiSelect: MEDIUM,
    NativeSelect: MEDIUM,
    NumberInput: MEDIUM,
    Popover: { defaultProps: { shadow: 'md' } },
    Radio: MEDIUM,
    SegmentedControl: { ...MEDIUM, classNames: { root: classes.segments, label: classes.segment } },
    Select: MEDIUM,
    Switch: MEDIUM,
    Table: {
      defaultProps: {
        horizontalSpacing: 'lg',
        verticalSpacing: 'md',
        borderColor: 'line',
        fz: 'md',
      },
      classNames: { thead: classes.tableHead },
    },
    Tabs: { classNames: { tab: classes.tab } },
    TextInput: MEDIUM,
    Textarea: MEDIUM,
  },
});

/** Style sheets read the tokens as `var(--color-sea)`, `var(--space-lg)`, `var(--font-note)`. */
export const resolveVariables = () => ({
  variables: cssVariables(),
  light: {
    '--mantine-color-error': colors.danger,
    '--mantine-color-dimmed': colors.mute,
    '--mantine-color-placeholder': colors.mute,
    '--mantine-color-default-border': colors.line,
  },
  dark: {},
});
