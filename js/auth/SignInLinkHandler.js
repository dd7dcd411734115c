export function SignInLinkHandler() {
  return null;
}
