export function SignInScreen() {
  return null;
}
export function ChooseNameScreen() {
  return null;
}
