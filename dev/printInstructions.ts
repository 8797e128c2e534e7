// `npm run dev` runs this script, so that the instructions follow the servers' start-up logs.
const API_URL = 'http://localhost:8000';
const PREVIEW_URL = 'http://localhost:5173';
const POLL_INTERVAL_MS = 500;

const INSTRUCTIONS = `
Cumulo is running.

  Preview      ${PREVIEW_URL}
  Phone        npm run ios, or npm run android
  Sign in      any address, free@example.com or premium@example.com, with the code 000000
  Back office  ${API_URL}/admin, as editor@example.com with the same code

Ctrl-C stops everything.
`;

async function isServing(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

async function waitUntilServing(url: string): Promise<void> {
  while (!(await isServing(url))) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

async function printInstructions(): Promise<void> {
  await waitUntilServing(`${API_URL}/health`);
  await waitUntilServing(PREVIEW_URL);
  console.log(INSTRUCTIONS);
}

printInstructions();
