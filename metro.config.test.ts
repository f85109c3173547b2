import { spawnSync } from 'node:child_process';

function loadConfig(env: NodeJS.ProcessEnv) {
  return spawnSync(process.execPath, ['metro.config.js'], { cwd: __dirname, env, encoding: 'utf8' });
}

describe('the Metro config of the production entry', () => {
  it('fails a release without API_BASE_URL, and names the setting', () => {
    expect(loadConfig({ NODE_ENV: 'production' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('API_BASE_URL is not set'),
    });
  });

  it('loads for a release with API_BASE_URL', () => {
    const env = { NODE_ENV: 'production', API_BASE_URL: 'https://api.example.invalid' } as const;

    expect(loadConfig(env).status).toBe(0);
  });

  it('loads for a development build without settings', () => {
    expect(loadConfig({ NODE_ENV: 'development' }).status).toBe(0);
  });
});
