import { act, render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { useReducedMotion } from '../src/platform/useReducedMotion';
import { Announcement, FieldFrame, Glow, Notice } from '../src/ui';

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test.each([
  ['3 results', <Announcement key="count" words="3 results" />],
  ['Enter your name.', <FieldFrame key="field" label="Name" error="Enter your name." />],
  [
    'Declined. Try again.',
    <Notice key="notice" tone="danger" title="Declined">
      Try again.
    </Notice>,
  ],
])('VoiceOver is told “%s”, and TalkBack is not told twice', (words, element) => {
  render(element);

  expect(spoken()).toEqual(Platform.OS === 'ios' ? [words] : []);
});

test('motion follows the phone’s setting, also when that changes', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { result } = renderHook(useReducedMotion);
  await act(async () => {});
  expect(result.current).toBe(true);

  const [event, report] = AccessibilityInfo.addEventListener.mock.lastCall;
  act(() => report(false));
  expect([event, result.current]).toEqual(['reduceMotionChanged', false]);
});

test('a glow is no interaction, which would keep a list from drawing its rows', () => {
  const timing = jest.spyOn(Animated, 'timing');
  render(<Glow />);

  expect(timing.mock.lastCall[1].isInteraction).toBe(false);
});
