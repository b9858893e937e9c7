import { screen, waitFor, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

const CONTROL_ROLES = /^(button|checkbox|link|menuitem|radio|switch|tab)$/;
/** Longer than the longest delay on a screen, which is the 5 s of Nearby's search. */
const WAIT_OPTIONS = { timeout: 10_000 };

/** Returns the queries of the open `Modal`, or of the whole app when none is open. */
function getActiveScope(): ReturnType<typeof within> {
  const [modal] = screen.container.queryAll((element) => element.type === 'Modal');
  return modal ? within(modal) : screen;
}

function findFirst(description: string, listElements: () => TestInstance[]): Promise<TestInstance> {
  return waitFor(() => {
    const [element] = listElements();
    if (!element) throw new Error(`found no visible ${description}`);
    return element;
  }, WAIT_OPTIONS);
}

/** Finds the control whose accessible name equals `label` or, failing that, the first whose name starts with it. */
export function findControl(label: string): Promise<TestInstance> {
  const prefixPattern = new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
  return findFirst(`control with label "${label}"`, () => {
    const scope = getActiveScope();
    const exactMatches = scope.queryAllByRole(CONTROL_ROLES, { name: label });
    return exactMatches.length > 0 ? exactMatches : scope.queryAllByRole(CONTROL_ROLES, { name: prefixPattern });
  });
}

export function findTextInput(label: string): Promise<TestInstance> {
  return findFirst(`text input with label "${label}"`, () =>
    getActiveScope()
      .queryAllByLabelText(label, { exact: false })
      .filter((element) => element.type === 'TextInput'),
  );
}

/** Finds the first element whose text contains `text`. */
export function findText(text: string): Promise<TestInstance> {
  return findFirst(`text "${text}"`, () => screen.queryAllByText(text, { exact: false }));
}
