/** Calls the operator's model over the chat-completions protocol that llama.cpp and Ollama serve. */
import axios from 'axios';
import * as z from 'zod';

import type { Config } from '../config';
import { type Question, toMessages } from './prompt';

/** Just inside the app's own 10 s, so that the player gets the server's reason. */
const TIMEOUT_MS = 9000;
const MOST_TOKENS = 400;
const MOST_REPLY_BYTES = 256 * 1024;

/** A reasoning model may leave its thoughts in the text, unclosed if it ran out of tokens. */
const THOUGHTS = /<think>.*?(?:<\/think>|$)/gs;

const answerText = z
    .string()
    .transform((text) => text.replace(THOUGHTS, '').trim())
    .pipe(z.string().min(1));
const completion = z.object({
    choices: z.tuple([z.object({ message: z.object({ content: answerText }) })], z.unknown()),
});

export async function askModel(
    { baseUrl, model }: NonNullable<Config['ai']>,
    question: Question,
    signal = AbortSignal.timeout(TIMEOUT_MS),
): Promise<string> {
    const { data } = await axios.post(
        'chat/completions',
        { model, messages: toMessages(question), stream: false, max_tokens: MOST_TOKENS, temperature: 0.3 },
        // Body data goes to the configured address and nowhere else.
        { baseURL: baseUrl, signal, maxContentLength: MOST_REPLY_BYTES, maxRedirects: 0, proxy: false },
    );
    return completion.parse(data).choices[0].message.content;
}
