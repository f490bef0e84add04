import { config } from 'zod';

// zod would compile its checks with eval, which the content policy forbids.
config({ jitless: true });
