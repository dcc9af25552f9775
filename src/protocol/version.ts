/** Increment it with any change to a record schema that an older app would misread or strip. */
export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'billwren-protocol';
