import { Header } from '@nestjs/common';

/**
 * For a handler that returns JSON text. A long list that PostgreSQL has already serialised then
 * reaches the client without being parsed and serialised again.
 */
export const SerialisedJson = () => Header('Content-Type', 'application/json; charset=utf-8');
