/** Returns the props of a text field whose return key focuses field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
