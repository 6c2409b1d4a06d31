/** react-native-web presses only buttons on Space, which people also expect of checkboxes, radios and switches. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});
