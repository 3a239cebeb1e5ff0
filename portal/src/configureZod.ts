import { config } from 'zod';

// Otherwise zod tries `eval` when the first schema is built, which the security policy refuses.
config({ jitless: true });
