import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, ThemeProvider, useAppTheme } from '../../src/theme';

test('follows a change of the system colour scheme', () => {
  jest.mocked(useColorScheme).mockReturnValue('light');
  const { result, rerender } = renderHook(useAppTheme, { wrapper: ThemeProvider });
  expect(result.current.colors).toBe(lightColors);

  jest.mocked(useColorScheme).mockReturnValue('dark');
  rerender(undefined);

  expect(result.current.colors).toBe(darkColors);
});
