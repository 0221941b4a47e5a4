import { readFileSync } from 'node:fs';
import { stringify } from 'node:querystring';
import { createPhotoForm } from '../photos.ts';
import type { OperationRequest } from './validRequests.ts';

/** A value that a request can carry. `location` is dotted, such as `body.positions.0.lat`. */
export interface Field {
  location: string;
  schema;
}

export interface Operation {
  operationId: string;
  method: string;
  pathTemplate: string;
  fields: Field[];
}

const document = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

function listFields(location: string, schema): Field[] {
  if (schema.$ref) {
    return listFields(location, document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return variants.flatMap((variant) => listFields(location, variant));
  const children = Object.entries(schema.properties ?? (schema.items ? { 0: schema.items } : {}));
  return [
    { location, schema },
    ...children.flatMap(([name, child]) => listFields(`${location}.${name}`, child)),
  ];
}

function describeOperation(pathTemplate: string, method: string, definition): Operation {
  const { operationId, parameters = [], requestBody } = definition;
  const [bodyContent] = Object.values(requestBody?.content ?? {});
  const fields = [
    ...parameters.flatMap(({ name, schema, ...parameter }) =>
      listFields(`${parameter.in}.${name}`, schema),
    ),
    ...(bodyContent ? listFields('body', bodyContent.schema) : []),
  ];
  return { operationId, method: method.toUpperCase(), pathTemplate, fields };
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([pathTemplate, methods]) =>
  Object.entries(methods).map(([method, definition]) =>
    describeOperation(pathTemplate, method, definition),
  ),
);

export function getField(request: OperationRequest, location: string) {
  return location.split('.').reduce((parent, name) => parent?.[name], request);
}

/** Returns a copy of `parent` with `value` at `location`. */
export function replaceField(parent, location: string, value: unknown) {
  const [name, ...childNames] = location.split('.');
  const child = childNames.length
    ? replaceField(parent?.[name], childNames.join('.'), value)
    : value;
  return name === '0' ? [child] : { ...parent, [name]: child };
}

function formatParameter(value: unknown): string {
  return (typeof value === 'string' ? value : JSON.stringify(value ?? '')).toWellFormed();
}

/** Sends JSON, or a multipart form if the body's `photo` is a Buffer. */
export function sendOperation(client, operation: Operation, request: OperationRequest) {
  const { path = {}, query = {}, body } = request;
  const pathname = operation.pathTemplate.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(formatParameter(path[name])),
  );
  const formatValues = (values) =>
    Object.fromEntries(
      Object.entries(values)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, formatParameter(value)]),
    );
  const url = `${pathname}?${stringify(formatValues(query))}`;

  if (body === undefined) return client.send(operation.method, url);
  if (Buffer.isBuffer(body?.photo)) {
    const { photo, ...textFields } = body;
    return client.send(operation.method, url, createPhotoForm(photo, formatValues(textFields)));
  }
  const headers = { 'content-type': 'application/json' };
  return client.send(operation.method, url, JSON.stringify(body), headers);
}
