import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'react-native';

import { KioskMode } from './KioskMode';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

it('hides both system bars', () => {
  render(<KioskMode />);

  expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
  expect(screen.UNSAFE_getByType(NavigationBar).props.hidden).toBe(true);
});

it('keeps the screen awake', () => {
  render(<KioskMode />);

  expect(useKeepAwake).toHaveBeenCalled();
});

it('deletes a photo that an earlier run left on disk', () => {
  const photo = new File(Paths.cache, 'Camera', '1.jpg');
  photo.create({ intermediates: true });

  render(<KioskMode />);

  expect(photo.exists).toBe(false);
});
