import { readFileSync } from 'node:fs';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { parse } from 'yaml';

export const description = parse(
  readFileSync(
    new URL('../../../../docs/openapi.yaml', import.meta.url),
    'utf8',
  ),
);

/** Closes every object that stands for a whole value, so that an undescribed field fails too. */
function closed(node, isPart = false) {
  if (Array.isArray(node)) return node.map(item => closed(item, isPart));
  if (node === null || typeof node !== 'object') return node;
  const copy = Object.fromEntries(
    Object.entries(node).map(([key, value]) => [
      key,
      key === 'schemas'
        ? Object.fromEntries(
            Object.entries(value).map(([name, schema]) => [
              name,
              closed(schema, true),
            ]),
          )
        : closed(value, key === 'allOf' || key === 'oneOf'),
    ]),
  );
  const isObjectSchema =
    [node.type].flat().includes('object') || node.$ref?.includes('/schemas/');
  return isObjectSchema && !isPart
    ? { ...copy, unevaluatedProperties: false }
    : copy;
}

const ajv = addFormats(new Ajv({ strict: false, inlineRefs: false })).addSchema(
  closed(description),
  'api',
);

const templateOf = path =>
  path in description.paths
    ? path
    : Object.keys(description.paths).find(template =>
        new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(path),
      );

/** Throws unless a reply is as docs/openapi.yaml describes it. */
export function holdToDescription(method, url, { status, body }) {
  const template = templateOf(url.split('?')[0]);
  const responses =
    description.paths[template]?.[method.toLowerCase()]?.responses;
  const key = status < 400 ? status : 'default';
  const response = responses?.[key];
  if (!response)
    throw new Error(
      `${method} ${url} answered ${status}, which is not described.`,
    );
  if (status === 204) return;

  const own = `#/paths/${encodeURIComponent(template.replaceAll('/', '~1'))}/${method.toLowerCase()}/responses/${key}`;
  const validate = ajv.getSchema(
    `api${response.$ref ?? own}/content/application~1json/schema`,
  );
  if (!validate(body))
    throw new Error(
      `${method} ${url} is not as described: ${JSON.stringify(validate.errors.slice(-3))}`,
    );
}
