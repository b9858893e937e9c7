import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import type { ThemeVariant } from '../platform/app-adapters.ts';
import { createTheme, type Theme } from './create-theme.ts';

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  variant: ThemeVariant;
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({ variant, isDark, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(variant, isDark), [variant, isDark]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}

/** Applies the dark palette to `children`, whatever the system colour scheme is. */
export function DarkTheme({ children }: { children: ReactNode }): ReactElement {
  const { variant } = useTheme();
  return (
    <ThemeProvider variant={variant} isDark>
      {children}
    </ThemeProvider>
  );
}
