/** A loopback model whose next reply a test decides, and which keeps what it was sent. */
import Fastify from 'fastify';

export const says = (content) => () => ({ choices: [{ message: { role: 'assistant', content } }] });

export function scriptedModel() {
    const server = Fastify({ forceCloseConnections: true });
    const model = {};
    server.post('/*', async ({ url, body }, reply) => {
        model.requests.push({ url, body });
        return model.respond(reply);
    });

    beforeAll(async () => {
        model.url = `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`;
    });
    beforeEach(() => {
        Object.assign(model, { requests: [], respond: says('Sleep matters most.') });
    });
    afterAll(() => server.close());
    return model;
}
