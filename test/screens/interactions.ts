import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control to be enabled, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

/** A tab has the button role on iOS, and its label may end with a badge count. */
export const openTab = (name: string) => pressButton(new RegExp(`^${name}(, \\d+.*)?$`));

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => {
      fireEvent.changeText(input, text);
    });
  }
}

export const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
