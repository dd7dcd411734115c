import {z} from '@hono/zod-openapi';
import {describe, expect, it} from 'vitest';
import {createProjection} from './projection.js';

const itemSchema = z.object({id: z.string()});
const item = {id: 'a', secret: 'hidden'};

describe('createProjection', () => {
  it('removes undeclared properties at every depth', () => {
    const project = createProjection(z.object({items: z.array(itemSchema), owner: itemSchema.nullable()}));

    expect(project({items: [item], owner: item, secret: 'hidden'})).toEqual({items: [{id: 'a'}], owner: {id: 'a'}});
  });

  it('keeps null', () => {
    expect(createProjection(itemSchema.nullable())(null)).toBeNull();
  });

  it.each([new Date('2027-01-11T04:00:00Z'), '2027-01-11T04:00:00.000Z'])('gives the timestamp %o as text', value => {
    expect(createProjection(z.iso.datetime())(value)).toBe('2027-01-11T04:00:00.000Z');
  });

  it('uses the matching option of a discriminated union', () => {
    const schema = z.discriminatedUnion('kind', [
      z.object({kind: z.literal('empty')}),
      itemSchema.extend({kind: z.literal('item')}),
    ]);

    expect(createProjection(schema)({kind: 'empty', ...item})).toEqual({kind: 'empty'});
  });

  it('refuses a schema that cannot limit its value', () => {
    expect(() => createProjection(z.object({data: z.unknown()}))).toThrow('zod type unknown');
  });
});
