/** The whole file is refused. `message` names the cause in the user's words. */
export class IocFileError extends Error {
  override readonly name = 'IocFileError';
}
