import { convertFromKilograms, convertToKilograms } from './weight';

test.each(['0.5', '9', '24.5', '120.25'])(
  '%s lb is unchanged after conversion to kilograms and back',
  (pounds) => {
    expect(convertFromKilograms(convertToKilograms(pounds, 'lb'), 'lb')).toBe(pounds);
  },
);
