/** Goes back after a request, unless the user has already left the screen while it was in flight. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
