// The pattern of the Email schema in server/openapi/auth.yaml.
const EMAIL_PATTERN = /^[^\s@,;:<>()"\\]+@[^\s@,;:<>()"\\]+\.[^\s@,;:<>()"\\.]+$/;

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function isValidEmail(text) {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}
