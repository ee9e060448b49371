import type { ParsedUrl } from '../../url/ParsedUrl';

/** A service that rewrites links so that they pass through it, keeping the destination readable in the link. */
export interface RedirectWrapper {
  /** For the user: "Microsoft Safe Links". */
  name: string;
  /** The destination as text, or undefined if `url` is not one of this service's wrapped links. */
  extractDestination(url: ParsedUrl): string | undefined;
}
