export default {
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
}
