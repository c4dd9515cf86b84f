import { screen } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';

interface HostElement {
  type: string;
  children: (HostElement | string)[] | null;
}

function assertNoRawText({ type, children }: HostElement) {
  for (const child of children ?? []) {
    if (typeof child !== 'string') {
      assertNoRawText(child);
    } else if (type !== 'Text') {
      throw new Error(`the string ${JSON.stringify(child)} is a child of ${type}, expected Text`);
    }
  }
}

function checkScreen() {
  // `screen` is attached only after the first render has returned.
  if (!screen.isDetached) [screen.toJSON() ?? []].flat().forEach(assertNoRawText);
}

/** Throws after an update that leaves a string outside Text, which a phone does not draw. */
export function RawTextGuard({ children }: { children: ReactNode }) {
  return (
    <Profiler id="RawTextGuard" onRender={checkScreen}>
      {children}
    </Profiler>
  );
}
