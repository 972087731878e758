import Ionicons from '@expo/vector-icons/Ionicons';
import { assert, property, uuid } from 'fast-check';

import { getCourseAppearance } from './courseAppearance';
import { lightTheme } from './themes';

describe('getCourseAppearance', () => {
  it('gives every course id an icon and a tone that exist', () => {
    assert(
      property(uuid(), (courseId) => {
        const { icon, tone } = getCourseAppearance(courseId);
        expect(Ionicons.glyphMap).toHaveProperty(icon);
        expect(lightTheme.tones).toHaveProperty(tone);
      }),
      { seed: 1 },
    );
  });

  it('gives a null course id the neutral tile', () => {
    expect(getCourseAppearance(null)).toEqual({ icon: 'library', tone: 'neutral' });
  });
});
