import { availableParallelism } from 'node:os';

// A worker's two servers can hold over 20 of the 100 connections that PostgreSQL allows by default.
const MOST_WORKERS = 4;

export const WORKERS = Math.min(availableParallelism(), MOST_WORKERS);
