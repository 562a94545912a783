// Usage: tsx scripts/python.ts MODULE [ARGUMENT...]
import { runPythonModule } from './lib/python';
import { runScript } from './lib/runScript';

runScript(() => runPythonModule(process.argv.slice(2)));
