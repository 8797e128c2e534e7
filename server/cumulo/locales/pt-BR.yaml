mail:
  sign_in:
    subject: Entre no Cumulo
    heading: Vamos praticar?
    link_intro: Abra este link no celular em que você pediu para entrar.
    link_label: Entrar no Cumulo
    code_intro: 'Ou digite este código no app:'
  back_office_sign_in:
    subject: Entre no painel de edição do Cumulo
    heading: Vamos editar?
    code_intro: 'Digite este código na página de acesso do painel de edição:'
  account_deletion:
    subject: Confirme a exclusão da sua conta do Cumulo
    heading: Excluir sua conta?
    code_intro: 'Para excluir sua conta e seus dados de vez, digite este código na página de exclusão:'
  expiry: Ele vale uma única vez, por 10 minutos. Nunca o compartilhe.
  unrequested: Se você não pediu este e-mail, pode ignorá-lo.

footer:
  terms: Termos
  privacy: Privacidade
  deletion: Excluir conta
  disclaimer: Sem vínculo com a Amazon Web Services.

contact: Dúvidas ou solicitações? Escreva para

errors:
  validation_error: Digite um endereço de e-mail válido.
  invalid_code: Esse código não está certo. Confira os seis dígitos e tente de novo.
  sign_in_expired: Esse código não vale mais. Peça um novo.
  rate_limited: Muitas tentativas. Tente de novo mais tarde.
  mail_failed: Não conseguimos enviar o e-mail. Tente de novo.

link:
  title: Conclua seu acesso
  subtitle: Falta só um passo para voltar a praticar.
  phone_heading: Está no celular?
  phone_text: Se você pediu para entrar neste celular, continue no app.
  open_app: Abrir o Cumulo
  incomplete: Este link está incompleto e não pode abrir o app.
  code_heading: Ou use o código
  code_text: Volte ao Cumulo no seu celular e digite o código de seis dígitos do mesmo e-mail.
  expiry: O link e o código valem por 10 minutos. Depois disso, peça um novo e-mail no app.

deletion:
  title: Exclua sua conta
  subtitle: Enviaremos um código por e-mail para confirmar que é você.
  scope: Isso exclui seu perfil, tentativas, erros, XP, posições no ranking, chaves de acesso e explicações de IA. Não é possível desfazer.
  subscription: Excluir a conta não cancela uma assinatura. Cancele-a separadamente na App Store ou no Google Play.
  email_label: E-mail da sua conta
  send_code: Enviar código
  code_title: Confira sua caixa de entrada
  code_sent: Enviamos um código para
  code_label: Código de seis dígitos
  confirm: Excluir minha conta e meus dados
  cancel: Manter minha conta
  done_title: Sua conta foi excluída
  done_subtitle: Agradecemos por estudar com o Cumulo.
  done_status: O Cumulo não tem mais uma conta com este endereço.
  done_text: Um celular que ainda esteja conectado à conta apaga sua cópia na próxima conexão. Se você entrar de novo, começará com um perfil vazio.

terms:
  title: Termos de Uso
  subtitle: O que você pode esperar do Cumulo e o que pedimos a você.
  sections:
    - heading: O que é o Cumulo
      text: O Cumulo é uma ferramenta independente de estudo para os exames de certificação da AWS. Não tem vínculo com a Amazon Web Services nem é endossado por ela. AWS e os nomes de seus serviços e certificações são marcas da Amazon.com, Inc. ou de suas afiliadas.
    - heading: Prática, não garantia
      text: As questões são originais e não vêm de nenhum exame. Foram escritas e conferidas com modelos de IA com base na documentação da AWS. Questões e explicações de IA podem estar erradas ou desatualizadas, e você pode relatar um problema na revisão de qualquer questão. Notas e nível de preparo são estimativas e não garantem um resultado no exame.
    - heading: Sua conta
      text: Sua conta é só sua. Quem puder ler seu e-mail ou usar sua chave de acesso pode entrar como você, por isso proteja os dois. Você pode excluir sua conta a qualquer momento.
    - heading: Uso justo
      points:
        - Use as questões para seu próprio estudo. Não as copie, publique nem revenda.
        - Escolha um nome de exibição que não ofenda nem se passe por outra pessoa.
        - Não automatize respostas nem manipule o ranking. Podemos encerrar uma conta que descumpra estas regras.
    - heading: Premium
      text: Onde houver assinaturas, a App Store ou o Google Play faz a cobrança pelo preço exibido antes da compra. Elas se renovam até que você as cancele nessa loja, que também cuida dos reembolsos. Excluir sua conta ou o app não cancela uma assinatura.
    - heading: Mudanças e responsabilidade
      text: O Cumulo é oferecido como está, e suas questões e recursos podem mudar. Nos limites da lei, não nos responsabilizamos por resultados de exames nem por decisões baseadas em seu conteúdo. Seus direitos de consumidor não são afetados.

privacy:
  title: Política de Privacidade
  subtitle: O que o Cumulo guarda, quem vê e como excluir.
  sections:
    - heading: O que guardamos
      points:
        - Seu e-mail e as chaves públicas das suas chaves de acesso, para você entrar.
        - Seu nome de exibição, certificação, idioma e horário do lembrete.
        - Suas tentativas, com respostas, horários e fuso, e o XP, a sequência e os erros que resultam delas.
        - As explicações de IA que você pediu e os problemas que relatou.
        - O produto, o identificador da transação na loja e a data de término da sua assinatura. Nunca vemos dados de pagamento.
        - Hashes do seu endereço IP e do seu e-mail, por cerca de um dia no máximo, para limitar abusos.
    - heading: O que outros estudantes veem
      text: O ranking semanal mostra seu nome de exibição, nível e XP da semana. Nunca mostra seu e-mail.
    - heading: Quem mais trata dados
      points:
        - Nosso provedor de hospedagem mantém o servidor, e nosso provedor de e-mail recebe seu endereço para entregar os códigos.
        - Para uma explicação de IA, nosso provedor de IA recebe a questão, as opções que você escolheu e seu idioma, e nada que identifique você.
        - Não vendemos dados, e o app não tem rastreamento nem análise de uso. Os únicos anúncios são do Cumulo Premium.
    - heading: Como os dados são protegidos
      text: Os dados são criptografados em trânsito. Não há senhas, e o servidor guarda códigos de acesso e tokens de sessão apenas como hashes.
    - heading: Exclusão dos seus dados
      text: Guardamos seus dados até você excluir a conta, na aba Perfil do app ou pelo link no fim desta página. A exclusão é imediata e definitiva. Cópias em backups permanecem até esses backups expirarem. Você também pode nos pedir uma cópia ou a correção dos seus dados.
