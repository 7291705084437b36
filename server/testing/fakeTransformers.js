// Preloaded into the report model's process, in place of transformers.js. The last message says how to behave.
const { readFileSync } = require('node:fs');

async function pipeline(_task, folder) {
  if (!JSON.parse(readFileSync(`${folder}/tokenizer.json`, 'utf8')).model) throw new Error('No tokenizer.');
  if (!readFileSync(`${folder}/onnx/model_q4.onnx`, 'utf8').endsWith('weights')) throw new Error('No graph.');
  return async (chat) => {
    const { content } = chat.at(-1);
    if (content === 'crash') process.exit(3);
    while (content === 'hang');
    const reply = content === 'telemetry' ? process.env.ORT_DISABLE_TELEMETRY : ` ${process.pid} `;
    return [{ generated_text: [...chat, { role: 'assistant', content: reply }] }];
  };
}

const id = require.resolve('@huggingface/transformers');
require.cache[id] = { id, filename: id, loaded: true, exports: { env: {}, pipeline } };
