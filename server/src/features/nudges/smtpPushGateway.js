export function createSmtpPushGateway() {}
