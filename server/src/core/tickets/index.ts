import type { Module } from '../context.ts';

export const tickets: Module = { handlers: {} };
