export class SwitchError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  get body() {
    const type = this.status >= 500 ? 'api' : 'invalid_request';
    return { error: { type, code: this.code, message: this.message } };
  }
}

export function requireFields(body: any, ...names: string[]) {
  const missing = names.find(name => body?.[name] == null);
  if (missing) throw new SwitchError(400, 'IR_04', `Missing required param: ${missing}`);
}

export function requireId(id: string, name: string) {
  if (!/^[\w-]{30}$/.test(id)) throw new SwitchError(400, 'IR_06', `${name} needs 30 characters`);
}

export const wrongState = (action: string, status: string) =>
  new SwitchError(400, 'IR_14', `This payment could not be ${action} because it is ${status}`);
