import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announceMock.mockClear());

it('announces only changed text, without its term markup', () => {
  const { rerender } = renderHook(markup => useVoiceOverAnnouncement(markup), {
    initialProps: 'Dora indicator',
  });

  rerender('[Ura dora](uraDora) indicator');

  expect(announceMock.mock.calls).toEqual([['Ura dora indicator', { queue: true }]]);
});

it('announces the initial text when isAnnouncedOnMount is true', () => {
  renderHook(() => useVoiceOverAnnouncement('Kan?', { isAnnouncedOnMount: true }));

  expect(announceMock.mock.calls).toEqual([['Kan?', { queue: true }]]);
});
