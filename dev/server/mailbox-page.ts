import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { SmtpMailbox } from '../../test/stand-ins/smtp-mailbox';

export const MAILBOX_PATH = '/mailbox';

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta http-equiv="refresh" content="5">
<title>Mailbox</title>
<style>body { max-width: 40rem; margin: auto; padding: 16px; font: 1rem/1.5 system-ui; }</style>
<h1>Mailbox</h1>
<% if (it.messages.length === 0) { %><p>No mail yet. Ask for a sign-in code in the app.</p><% } %>
<% for (const message of it.messages) { %>
  <hr>
  <h2><%= message.subject %></h2>
  <p>To: <%= message.to %></p>
  <p style="white-space: pre-line"><%= message.text %></p>
<% } %>`;

export function registerMailboxPage(app: FastifyInstance, { messages }: SmtpMailbox): void {
  app.get(MAILBOX_PATH, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(new Eta().renderString(TEMPLATE, { messages })),
  );
  app.get(`${MAILBOX_PATH}/messages`, () => messages);
}
