import { readFileSync } from 'node:fs';
import { isPrivateHttp } from './addresses';

export type Variables = Record<string, string | undefined>;

/** Reads variables and gathers one sentence for each that is wrong, so that all show at once. */
export class Environment {
  readonly problems = new Map<string, string>();

  constructor(private readonly variables: Variables) {}

  given(name: string): string | undefined {
    return this.variables[name]?.trim() || undefined;
  }

  check(name: string, holds: boolean, wanted: string) {
    if (!holds && !this.problems.has(name)) this.problems.set(name, `Set ${name} to ${wanted}.`);
  }

  text(name: string, wanted: string, isValid = (_value: string) => true): string {
    const value = this.given(name) ?? '';
    this.check(name, value !== '' && isValid(value), wanted);
    return value;
  }

  whole(name: string, fallback: number, min: number, max: number): number {
    const value = Number(this.given(name) ?? fallback);
    const isValid = Number.isInteger(value) && value >= min && value <= max;
    this.check(name, isValid, `a whole number from ${min} to ${max}`);
    return value;
  }

  list(name: string, wanted: string, isValid: (entry: string) => boolean): string[] {
    const entries = (this.given(name) ?? '').split(/[\s,]+/).filter(Boolean);
    this.check(name, entries.every(isValid), `${wanted}, with commas between`);
    return entries;
  }

  url(name: string, wanted: string, isValid: (url: URL) => boolean): string {
    return this.text(name, wanted, value => URL.canParse(value) && isValid(new URL(value)));
  }

  /** An address that paths are added to. Plain http is allowed on loopback alone. */
  httpsUrl(name: string, of: string): string {
    this.url(name, `the https address of ${of}`, isPrivateHttp);
    const isBare = (url: URL) => url.href === url.origin + url.pathname;
    return this.url(name, 'an address with no password or query', isBare).replace(/\/+$/, '');
  }

  file(name: string, holding: string): Buffer {
    try {
      return readFileSync(this.given(name) ?? '');
    } catch {
      this.check(name, false, `a readable file that holds ${holding}`);
      return Buffer.alloc(0);
    }
  }
}
