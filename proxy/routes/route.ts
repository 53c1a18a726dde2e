import type { z } from 'zod';
import type { Source } from '../data/source';

export interface Route<Input = unknown, Output extends object = object> {
  method?: 'GET' | 'POST';
  /** With `:name` for each path parameter. */
  path: string;
  summary: string;
  /** An object: the path and query parameters of a GET together, or the body of a POST. */
  input: z.ZodType<Input>;
  reply: z.ZodType<Output>;
  answer(input: Input, source: Source): Promise<NoInfer<Output>>;
}

export const defineRoute = <Input, Output extends object>(route: Route<Input, Output>) => route;
