import { z } from 'zod';

// The web build's content security policy forbids eval, and reports even zod's test for it.
z.config({ jitless: true });
