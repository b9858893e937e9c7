import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

interface SheetProps {
  options: NativeStackNavigationOptions;
  onDismiss: () => void;
  children: ReactNode;
}

/** Returns the CSS height of the initial detent. The stand-in cannot be dragged to another one. */
function getSheetHeight(options: NativeStackNavigationOptions): string {
  const { sheetAllowedDetents = [1], sheetInitialDetentIndex = 0 } = options;
  if (sheetAllowedDetents === 'fitToContents') return 'auto';
  const fraction = sheetAllowedDetents.at(sheetInitialDetentIndex === 'last' ? -1 : sheetInitialDetentIndex) ?? 1;
  return `calc((100% - var(--inset-top)) * ${fraction})`;
}

export function Sheet({ options, onDismiss, children }: SheetProps): ReactElement {
  const { gestureEnabled = true, sheetCornerRadius, sheetGrabberVisible } = options;
  const style = {
    height: getSheetHeight(options),
    borderTopLeftRadius: sheetCornerRadius,
    borderTopRightRadius: sheetCornerRadius,
  };
  return (
    <>
      <div className="sheet-scrim" onClick={gestureEnabled ? onDismiss : undefined} />
      <div className="sheet" style={style}>
        {children}
        {sheetGrabberVisible && <div className="sheet-grabber" />}
      </div>
    </>
  );
}
