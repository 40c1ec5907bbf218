import type { Module } from '../../core/context.ts';

export const door: Module = { handlers: {} };
