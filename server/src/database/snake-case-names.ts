import { DefaultNamingStrategy } from 'typeorm';

export class SnakeCaseNames extends DefaultNamingStrategy {
  override columnName(property: string, given: string | undefined, prefixes: string[]): string {
    // The default strategy already writes table names in snake_case.
    return this.tableName([...prefixes, property].join('_'), given);
  }
}
